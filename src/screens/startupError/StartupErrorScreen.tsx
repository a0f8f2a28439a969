import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import type { StartupProblem } from '@/hooks/useStartup';

interface StartupErrorScreenProps {
  problem: StartupProblem;
  onRetry(): void;
}

export function StartupErrorScreen({ problem, onRetry }: StartupErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasGlow>
      <MessageView
        icon="database-alert-outline"
        tone="error"
        title={t(`startup.${problem}.title`)}
        message={t(`startup.${problem}.message`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </MessageView>
    </Screen>
  );
}
