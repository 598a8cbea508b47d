import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ConnectionSummary, ConnectionSummarySkeleton } from '../../components/transit/ConnectionSummary';
import { useConnectionTexts } from '../../components/transit/useConnectionTexts';
import type { Connection } from '../../domain/timetable/types';
import { SPACING } from '../../theme/tokens';
import { useLeadConnection } from './useLeadConnection';
import type { OfferState, ReadyContent } from './useOfferStates';

interface CandidateCardProps {
  state: OfferState;
  onOpenConnection(connection: Connection): void;
  /** Makes a candidate without a connection the leading destination, whose page explains why. */
  onSelect(): void;
}

function ReadyCard(props: {
  title: string;
  content: ReadyContent;
  onPress(connection: Connection): void;
}): ReactElement {
  const { title, content, onPress } = props;
  const connection = useLeadConnection(content);
  const { description } = useConnectionTexts(connection);
  return (
    <Card
      testID="connection"
      accessibilityLabel={`${title}. ${description}`}
      onPress={() => onPress(connection)}
      style={styles.card}
    >
      <Text variant="sectionTitle">{title}</Text>
      <ConnectionSummary connection={connection} />
    </Card>
  );
}

/** One of the equal candidates at low confidence, with its next connection. */
export function CandidateCard({
  state: { offer, content },
  onOpenConnection,
  onSelect,
}: CandidateCardProps): ReactElement {
  const { t } = useTranslation(['home', 'transit']);
  if (content.status === 'ready') return <ReadyCard title={offer.title} content={content} onPress={onOpenConnection} />;
  return (
    <Card accessibilityLabel={offer.title} onPress={onSelect} style={styles.card}>
      <Text variant="sectionTitle">{offer.title}</Text>
      {content.status === 'loading' ? (
        <Skeleton>
          <ConnectionSummarySkeleton />
        </Skeleton>
      ) : (
        <Text variant="secondary" color="secondaryText">
          {content.status === 'empty' ? t('transit:noConnections') : t('noTimes')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
});
