import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ListCard';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import type { ActionLogEntry, ActionResult } from '@/domain/actionLog';
import { describeAction, describeWakeExclusions } from '@/i18n/describeAction';
import { getActionIcon } from '@/theme/icons';
import { layout, type Tone } from '@/theme/theme';

const RESULT_TONES: Record<ActionResult, Tone> = {
  ok: 'success',
  partial: 'lock',
  failed: 'error',
};

const NO_BREAK_SPACE = '\u00a0';

interface LogEntryCardProps {
  entry: ActionLogEntry;
  time: string;
}

export const LogEntryCard = memo(function LogEntryCard({
  entry,
  time,
}: LogEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { action, result, failedNames, errorKind } = entry;
  const scope = t(entry.scope === 'room' ? 'log.roomScope' : 'common.selectedCount', {
    count: entry.targetCount,
  });

  return (
    <View style={styles.row}>
      <ListCard
        icon={getActionIcon(action)}
        title={describeAction(t, action, result === 'failed' ? 'command' : 'done')}
        badge={<StatusPill tone={RESULT_TONES[result]} label={t(`log.results.${result}`)} />}
        subtitle={`${time} · ${entry.roomName} · ${scope.replaceAll(' ', NO_BREAK_SPACE)}`}
      >
        {describeWakeExclusions(t, entry).map((text) => (
          <Text key={text} variant="caption" color="secondaryText">
            {text}
          </Text>
        ))}
        {failedNames.length > 0 && (
          <Text variant="caption" color="error">
            {t('log.failedNames', { names: failedNames.join(', ') })}
          </Text>
        )}
        {errorKind && (
          <Text variant="caption" color="error">
            {t(`errors.${errorKind}.title`)}
          </Text>
        )}
      </ListCard>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: layout.gap },
});
