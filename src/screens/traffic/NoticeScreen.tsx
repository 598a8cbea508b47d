import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { PageTitle } from '../../components/pages/PageTitle';
import { StackPage } from '../../components/pages/StackPage';
import { SectionTitle } from '../../components/Section';
import { Text } from '../../components/Text';
import { useValidityFormatters } from '../../components/transit/useValidityFormatters';
import { useDisruptions } from '../../hooks/queries/useDisruptions';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { AffectedLines } from './AffectedLines';

export function NoticeScreen({ route }: ScreenProps<'Notice'>): ReactElement {
  const { t } = useTranslation('traffic');
  const opened = route.params.disruption;
  // Follows revisions of the notice, and keeps the opened one when the feed drops it.
  const disruption = useDisruptions().data?.disruptions.find(({ id }) => id === opened.id) ?? opened;
  const { title, text, lines, stopNames } = disruption;
  const [periodText, ...furtherPeriodTexts] = useValidityFormatters().formatPeriods(disruption);
  const paragraphs = text.split('\n\n').filter((paragraph) => paragraph !== title);

  return (
    <StackPage>
      <PageTitle title={title} />
      <View style={styles.summary}>
        <AffectedLines lines={lines} />
        <Banner icon="time-outline" message={periodText} />
        {paragraphs.length > 0 && <Text selectable>{paragraphs.join('\n\n')}</Text>}
      </View>
      {furtherPeriodTexts.length > 0 && (
        <View style={styles.section}>
          <SectionTitle>{t('furtherPeriods')}</SectionTitle>
          <Text isTabular>{furtherPeriodTexts.join('\n')}</Text>
        </View>
      )}
      {stopNames.length > 0 && (
        <View style={styles.section}>
          <SectionTitle>{t('affectedStops')}</SectionTitle>
          <Text>{stopNames.join(' · ')}</Text>
        </View>
      )}
      <Text variant="footnote" color="secondaryText" style={styles.source}>
        {t('source')}
      </Text>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.large },
  section: { marginTop: SPACING.small },
  source: { marginTop: SPACING.section },
});
