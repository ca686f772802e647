export type AccountStackParams = {
  Account: undefined;
  Profile: undefined;
  ChangeEmail: undefined;
  /** `offer` says why a link sign-in proposes a new password. */
  Password: { offer: 'reset' | 'forgotten' } | undefined;
  Vehicles: undefined;
  AddVehicle: undefined;
  Legal: undefined;
  Attribution: undefined;
  DeleteData: undefined;
  DeletionRequested: { erasureAt: string };
  PendingDeletion: undefined;
};
