import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { FormField } from './FormField';
import type { ConnectionForm } from './useConnectionForm';
import type { FieldScroll } from './useFieldScroll';

interface ConnectionFormFieldsProps {
  form: ConnectionForm;
  scroll: FieldScroll;
  canKeepPassword: boolean;
  onSubmit(): void;
}

export function ConnectionFormFields({
  form,
  scroll,
  canKeepPassword,
  onSubmit,
}: ConnectionFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const shared = { form, scroll };

  return (
    <>
      <FormField
        {...shared}
        name="label"
        icon="tag-outline"
        placeholder={t('editor.labelPlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormField
        {...shared}
        name="address"
        dependentName="password"
        icon="server-outline"
        placeholder={t('editor.addressPlaceholder')}
        keyboardType="url"
        autoComplete="off"
        textContentType="URL"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <FormField
        {...shared}
        name="username"
        icon="account-outline"
        autoComplete="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...shared}
        name="password"
        icon="lock-outline"
        hint={canKeepPassword ? t('editor.keepPassword') : undefined}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'editor.hidePassword' : 'editor.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
}
