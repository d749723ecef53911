import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { UserUpdate } from '@/api/generated';

export type SelectableRole = NonNullable<UserUpdate['role']>;

export type AuthParams = {
  SignIn: undefined;
  PrivacyNotice: undefined;
  RoleChoice: undefined;
  ContactDetails: { role: SelectableRole } | undefined;
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<
  AuthParams,
  Name
>;
