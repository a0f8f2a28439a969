import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Fingerprint } from '@/components/Fingerprint';
import { Screen, ScreenFooter } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StorageFailureBanner } from '@/components/StorageFailureBanner';
import { Text } from '@/components/Text';
import { isCertificateError, isCredentialError } from '@/domain/apiResult';
import type { Connection } from '@/domain/connection';
import { isSameAddress } from '@/domain/serverAddress';
import { useConnection, useConnectionBlock, useStores } from '@/hooks/useAppContext';
import { useErrorText } from '@/hooks/useErrorText';
import { createConnectionStack, type ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme/theme';

import { ConnectionFormFields } from './ConnectionFormFields';
import { DiscardGuard } from './DiscardGuard';
import { TrustSheet } from './TrustSheet';
import { useConnectionForm } from './useConnectionForm';
import { useConnectionSave } from './useConnectionSave';
import { useFieldScroll } from './useFieldScroll';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export function ConnectionEditorScreen({
  navigation,
  route,
}: ScreenProps<'ConnectionEditor'>): ReactElement {
  const { connectionId, scannedRoom } = route.params;
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { rooms } = useStores();
  const original = useConnection(connectionId) ?? null;
  const block = useConnectionBlock(connectionId);
  const scrollView = useRef<ScrollView>(null);
  const scroll = useFieldScroll(scrollView, block ? 'password' : null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSaved = useRef(false);

  const isPasswordUnusable = block && (block.kind === 'missingSecret' || isCertificateError(block));
  const canKeepPassword = original !== null && !isPasswordUnusable;
  const initialAddress = original ?? scannedRoom?.address;
  const form = useConnectionForm({ original, initialAddress, canKeepPassword });

  async function leaveEditor(connection: Connection, signal: AbortSignal): Promise<void> {
    isSaved.current = true;
    const scanResult =
      connection.host === scannedRoom?.address.host
        ? await rooms.getState().findRoom(connection.id, scannedRoom.serverRoomId)
        : null;
    if (signal.aborted) return;

    if (original && isSameAddress(original, connection)) {
      navigation.goBack();
    } else if (scanResult?.ok) {
      navigation.reset(createConnectionStack({ connectionId: connection.id }, scanResult.value));
    } else {
      const scanError = scanResult?.error;
      navigation.reset(createConnectionStack({ connectionId: connection.id, scanError }));
    }
  }

  const { saveState, saveFields, declineTrust } = useConnectionSave({
    original,
    initialError: block && isCredentialError(block) ? block : null,
    onPasswordRequired: () =>
      form.setError('password', { type: 'passwordForNewCertificate' }, { shouldFocus: true }),
    onSaved: leaveEditor,
  });
  const isSaving = saveState.status === 'saving';

  const submitForm = form.handleSubmit((fields) => {
    Keyboard.dismiss();
    return saveFields(fields, null);
  });

  return (
    <Screen hasGlow>
      <ScreenHeader />
      <ScrollView
        ref={scrollView}
        contentContainerStyle={styles.form}
        keyboardShouldPersistTaps="handled"
        onLayout={scroll.recordViewport}
      >
        <View style={styles.introduction}>
          <Text variant="display" role="heading">
            {t(original ? 'connections.edit' : 'connections.add')}
          </Text>
          <Text color="secondaryText">{t('editor.introduction')}</Text>
        </View>
        <ConnectionFormFields
          form={form}
          scroll={scroll}
          canKeepPassword={canKeepPassword}
          onSubmit={() => void submitForm()}
        />
        {original?.certificateFingerprint && (
          <Fingerprint
            label={t('certificate.savedFingerprint')}
            fingerprint={original.certificateFingerprint}
          />
        )}
      </ScrollView>

      <ScreenFooter>
        {/* On a small phone, a banner above the keyboard would leave no space for the form. */}
        {!isKeyboardVisible && saveState.status === 'refused' && (
          <Banner tone="error" {...getErrorText(saveState.error)} />
        )}
        {!isKeyboardVisible && saveState.status === 'storageFailure' && <StorageFailureBanner />}
        <Button
          label={t(isSaving ? 'editor.saving' : 'editor.save')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </ScreenFooter>

      {saveState.status === 'askingTrust' && (
        <TrustSheet
          error={saveState.error}
          host={saveState.fields.address.host}
          savedFingerprint={original?.certificateFingerprint ?? null}
          onTrust={() => saveFields(saveState.fields, saveState.error.fingerprint)}
          onCancel={declineTrust}
        />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 14, padding: layout.screenMargin },
  introduction: { gap: 6 },
});
