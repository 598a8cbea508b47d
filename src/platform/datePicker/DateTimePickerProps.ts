/** The contract of the date and time picker. It is open while mounted, and shows Europe/Zurich time. */
export interface DateTimePickerProps {
  initialValue: Date;
  minimumDate: Date;
  maximumDate: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}
