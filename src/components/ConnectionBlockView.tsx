import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, isCertificateError, isCredentialError } from '@/domain/apiResult';
import type { Connection } from '@/domain/connection';
import { useIsOnline, useStores } from '@/hooks/useAppContext';
import { type ErrorText, useErrorText } from '@/hooks/useErrorText';
import { useRootNavigation } from '@/navigation/routes';
import { getErrorIcon } from '@/theme/icons';

import { Banner } from './Banner';
import { Button } from './Button';
import { CertificateComparison } from './CertificateComparison';
import { MessageView } from './MessageView';

interface ConnectionBlockViewProps {
  connection: Connection;
  error: ApiError;
}

/** Replaces a screen's content while `error` stops all requests of `connection`. */
export function ConnectionBlockView({ connection, error }: ConnectionBlockViewProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const navigation = useRootNavigation();
  const { sessions } = useStores();
  const connectionId = connection.id;
  const needsCredentials = isCredentialError(error);

  const openEditor = useCallback(
    () => navigation.navigate('ConnectionEditor', { connectionId }),
    [connectionId, navigation],
  );
  useFocusEffect(
    useCallback(() => {
      if (needsCredentials && sessions.getState().consumeEditorRequest(connectionId)) openEditor();
    }, [connectionId, needsCredentials, openEditor, sessions]),
  );

  return (
    <MessageView
      icon={getErrorIcon(error)}
      tone="error"
      {...getErrorText(error)}
      details={
        isCertificateError(error) && (
          <>
            <CertificateComparison
              error={error}
              savedFingerprint={connection.certificateFingerprint}
            />
            {/* The cause may be a captive portal or another network, and gone by now. */}
            <SignInAgainButton connectionId={connectionId} block={error} />
          </>
        )
      }
    >
      {needsCredentials || isCertificateError(error) ? (
        <Button label={t('connections.edit')} onPress={openEditor} />
      ) : (
        <SignInAgainButton connectionId={connectionId} block={error} />
      )}
      <Button
        variant="secondary"
        label={t('connections.chooseAnother')}
        onPress={() => navigation.popTo('Connections')}
      />
    </MessageView>
  );
}

interface SignInAgainButtonProps {
  connectionId: string;
  block: ApiError;
}

function SignInAgainButton({ connectionId, block }: SignInAgainButtonProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { sessions } = useStores();
  const isOnline = useIsOnline();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  async function signIn(): Promise<void> {
    setError(null);
    setIsSigningIn(true);
    const result = await sessions.getState().getSession(connectionId).signIn();
    setIsSigningIn(false);
    if (!result.ok) setError(result.error);
  }

  /** The screen already explains the block's own error. */
  function describeFailure(failure: ApiError): ErrorText {
    const text = getErrorText(failure);
    return failure.kind === block.kind
      ? { title: t('connections.signInFailed'), message: text.title }
      : text;
  }

  return (
    <>
      {!isOnline && <Banner tone="error" icon="wifi-off" title={t('errors.offline.title')} />}
      {isOnline && error && <Banner tone="error" {...describeFailure(error)} />}
      <Button
        variant={isCertificateError(block) ? 'link' : 'primary'}
        label={t('connections.signInAgain')}
        disabled={!isOnline}
        isBusy={isSigningIn}
        onPress={signIn}
      />
    </>
  );
}
