import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/Confirmation';
import { playSuccessHaptic } from '../../components/haptics';
import { IconButton } from '../../components/IconButton';
import { PageTitle } from '../../components/pages/PageTitle';
import { StackPage } from '../../components/pages/StackPage';
import { findReplacedPlace, getLabelError } from '../../domain/profile/places';
import type { Place, SavedPlaceKind } from '../../domain/profile/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { savePlace } from '../../store/placeActions';
import { deletePlace } from '../../store/placesSlice';
import { DeleteConfirmation } from './DeleteConfirmation';
import { FooterScrollView } from './FooterScrollView';
import { PlaceFields } from './PlaceFields';
import { ReplaceConfirmation } from './ReplaceConfirmation';
import { useCloseGuard } from './useCloseGuard';
import { usePlaceDraft } from './usePlaceDraft';

type Question = 'replace' | 'delete' | 'discard';

interface PlaceFormProps {
  place: Place;
  initialKind?: SavedPlaceKind;
  canDelete?: boolean;
}

export function PlaceForm({ place, initialKind, canDelete }: PlaceFormProps): ReactElement {
  const { t } = useTranslation('places');
  const dispatch = useAppDispatch();
  const places = useAppSelector((state) => state.places);
  const draft = usePlaceDraft(place, initialKind);
  const [question, setQuestion] = useState<Question | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const closeForm = useCloseGuard(draft.hasTypedLabel, () => askQuestion('discard'));
  const labelError = getLabelError(places, draft.place);
  const replacedPlace = findReplacedPlace(places, draft.place);
  const isValid = labelError === null && draft.placePosition.error === null;

  function askQuestion(nextQuestion: Question): void {
    Keyboard.dismiss();
    setQuestion(nextQuestion);
  }

  function cancelQuestion(): void {
    setQuestion(null);
  }

  function submitDraft(): void {
    setHasSubmitted(true);
    if (!isValid) return;
    if (replacedPlace) askQuestion('replace');
    else saveDraft();
  }

  function saveDraft(): void {
    dispatch(savePlace(draft.place));
    playSuccessHaptic();
    closeForm();
  }

  function confirmDeletion(): void {
    dispatch(deletePlace(place.id));
    closeForm();
  }

  function renderQuestion(): ReactElement | null {
    if (question === 'delete') {
      return <DeleteConfirmation place={place} onConfirm={confirmDeletion} onCancel={cancelQuestion} />;
    }
    if (question === 'discard') {
      return (
        <Confirmation
          question={t('discardQuestion')}
          consequence={t('discardConsequence', { label: draft.place.label })}
          action={{ label: t('discard'), onPress: closeForm }}
          isDestructive
          onCancel={cancelQuestion}
        />
      );
    }
    if (question !== 'replace' || !replacedPlace || !isValid) return null;
    return (
      <ReplaceConfirmation
        replacedPlace={replacedPlace}
        newPlace={draft.place}
        onConfirm={saveDraft}
        onCancel={cancelQuestion}
      />
    );
  }

  const questionElement = renderQuestion();
  return (
    <StackPage
      title={t(place.kind === 'learned' ? 'saveTitle' : 'editTitle')}
      headerAction={
        canDelete && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('deletePlace')}
            onPress={() => askQuestion('delete')}
          />
        )
      }
      footer={questionElement && <FooterScrollView>{questionElement}</FooterScrollView>}
    >
      <PageTitle
        title={place.stopName}
        subtitle={place.kind === 'learned' ? undefined : t('savedAs', { label: place.label })}
      />
      <PlaceFields
        draft={draft}
        labelError={hasSubmitted && labelError ? t(`labelErrors.${labelError}`) : null}
        onFocus={cancelQuestion}
        onSubmit={submitDraft}
      />
      {questionElement === null && (
        <Button label={t('save')} disabled={draft.placePosition.error !== null} onPress={submitDraft} />
      )}
    </StackPage>
  );
}
