import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RADIUS } from '../theme/tokens';

/** The props of the navigator group that presents short actions. */
export interface FormSheetPresentation {
  screenOptions: NativeStackNavigationOptions;
  screenLayout?(props: { children: ReactElement }): ReactElement;
}

export const NATIVE_FORM_SHEET: FormSheetPresentation = {
  screenOptions: { presentation: 'formSheet', sheetAllowedDetents: 'fitToContents', sheetCornerRadius: RADIUS.hero },
};
