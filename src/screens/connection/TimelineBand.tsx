import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { SpreadRow } from '../../components/SpreadRow';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface TimelineBandProps {
  icon: IconName;
  title: string;
  detail?: string;
  isProblem?: boolean;
  action?: Action;
}

/** The tinted band of a walk or a transfer between the rides of a timeline. */
export function TimelineBand({ icon, title, detail, isProblem, action }: TimelineBandProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.band, isProblem && styles.problem]}>
      <View accessible>
        <SpreadRow>
          <IconText icon={icon} color={isProblem ? 'danger' : 'text'}>
            {title}
          </IconText>
          {detail ? (
            <Text variant="secondary" color="secondaryText">
              {detail}
            </Text>
          ) : null}
        </SpreadRow>
      </View>
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  band: {
    gap: SPACING.medium,
    marginBottom: SPACING.tiny,
    padding: SPACING.medium,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  problem: { backgroundColor: colors.softDanger },
  action: { backgroundColor: colors.background },
}));
