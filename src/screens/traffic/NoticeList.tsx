import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DividedList } from '../../components/Divider';
import { Section } from '../../components/Section';
import { groupDisruptions } from '../../domain/disruptions/groupDisruptions';
import type { Disruption } from '../../domain/disruptions/types';
import type { ConnectionList } from '../../domain/timetable/connectionList';
import { queryKeys } from '../../hooks/queries/queryKeys';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { NoticeRow } from './NoticeRow';

function renderRows(disruptions: Disruption[]): ReactElement[] {
  return disruptions.map((disruption) => <NoticeRow key={disruption.id} disruption={disruption} />);
}

/** Puts the notices on the rider's routes first. Without any, the list has no section titles. */
export function NoticeList({ disruptions }: { disruptions: Disruption[] }): ReactElement {
  const { t } = useTranslation('traffic');
  const places = useAppSelector((state) => state.places);
  // No subscription is needed: Home refreshes only while it is visible, and this screen renders again on focus.
  const homeConnections = useQueryClient()
    .getQueriesData<ConnectionList>({ queryKey: queryKeys.allHomeConnections })
    .flatMap(([, list]) => list?.connections ?? []);
  const { onRoutes, elsewhere } = groupDisruptions(disruptions, places, homeConnections);

  if (onRoutes.length === 0) {
    return (
      <View style={styles.untitledList}>
        <DividedList>{renderRows(elsewhere)}</DividedList>
      </View>
    );
  }
  return (
    <>
      <Section title={t('onRoutes')}>{renderRows(onRoutes)}</Section>
      {elsewhere.length > 0 && <Section title={t('elsewhere')}>{renderRows(elsewhere)}</Section>}
    </>
  );
}

const styles = StyleSheet.create({
  untitledList: { marginTop: SPACING.medium },
});
