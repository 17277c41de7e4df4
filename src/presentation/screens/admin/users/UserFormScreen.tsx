import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { User } from '../../../../data/api/types';
import { useCreateUser, useUpdateUser, useUser } from '../../../../data/queries/users';
import { useCurrentUser } from '../../../../data/ServicesContext';
import { FormChoiceGrid } from '../../../components/ChoiceGrid';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FormTextField } from '../../../components/TextField';
import { createNameSchema, createTextSchema, MAX_EMAIL_LENGTH, MAX_PHONE_LENGTH } from '../../../formSchemas';
import { type ScreenProps, useStackNavigation } from '../../../navigation/types';
import { RecordLoader } from '../common/RecordLoader';
import { useRecordForm } from '../common/useRecordForm';
import { ROLE_ICONS, ROLES } from './appearance';

const LANGUAGES = ['zh', 'en'] as const;

export function UserFormScreen({ route }: ScreenProps<'UserForm'>): ReactNode {
  return route.params ? <EditUserForm userId={route.params.userId} /> : <UserForm />;
}

function EditUserForm({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('admin.user.edit')} query={useUser(userId)}>
      {user => <UserForm user={user} />}
    </RecordLoader>
  );
}

function UserForm({ user }: { user?: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const currentUser = useCurrentUser();
  const createUser = useCreateUser();
  const updateUser = useUpdateUser();
  // The server checks and normalizes the e-mail and phone, and says which one is missing.
  const form = useRecordForm(
    z.object({
      name: createNameSchema(t),
      role: z.enum(ROLES),
      email: createTextSchema(t, MAX_EMAIL_LENGTH),
      phone: createTextSchema(t, MAX_PHONE_LENGTH),
      language: z.enum(LANGUAGES),
    }),
    {
      name: user?.name ?? '',
      role: user?.role ?? 'operator',
      email: user?.email ?? '',
      phone: user?.phone ?? '',
      language: user?.language ?? currentUser.language,
    },
  );
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const languageField = useController({ control, name: 'language' }).field;
  const isDemotingSelf = user?.id === currentUser.id && role !== 'admin';
  return (
    <FormScreen
      title={t(user ? 'admin.user.edit' : 'admin.user.create')}
      form={form}
      save={(values, changes) =>
        user
          ? updateUser.mutateAsync({ id: user.id, ...changes })
          : createUser.mutateAsync({ ...values, active: true })
      }
      onSaved={() => (isDemotingSelf ? navigation.popToTop() : navigation.goBack())}
    >
      <FormTextField control={control} name="name" label={t('admin.user.name')} autoCapitalize="words" />
      <FormChoiceGrid
        control={control}
        name="role"
        label={t('admin.fields.role')}
        hint={t(`admin.user.roleHints.${role}`)}
        columnCount={2}
        options={ROLES.map(value => ({ value, label: t(`common.roles.${value}`), icon: ROLE_ICONS[value] }))}
      />
      {isDemotingSelf && <Notice tone="warning" message={t('admin.user.selfDemotion')} />}
      <FormTextField
        control={control}
        name="email"
        label={t('admin.fields.email')}
        hint={t('admin.user.emailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('admin.fields.phone')}
        hint={t('admin.user.phoneHint')}
        keyboardType="phone-pad"
      />
      <Field label={t('admin.user.language')} hint={t('admin.user.languageHint')}>
        <SegmentedControl
          value={languageField.value}
          onChange={languageField.onChange}
          options={LANGUAGES.map(value => ({ value, label: t(`common.languages.${value}`) }))}
        />
      </Field>
    </FormScreen>
  );
}
