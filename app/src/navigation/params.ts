import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** Every screen and its parameters. They end up in the URL, so they are strings. */
export type Params = {
  Home: undefined;

  Incidents:
    | Partial<
        Record<
          | 'q'
          | 'status'
          | 'category'
          | 'severity'
          | 'site'
          | 'from'
          | 'to'
          | 'nearMiss'
          | 'reporter'
          | 'form'
          | 'drill',
          string
        >
      >
    | undefined;

  Actions: { owner?: string; status?: string; overdue?: string; drill?: string } | undefined;

  Charts: { period?: string; from?: string; to?: string; siteId?: string } | undefined;
  Hours: undefined;
  Injuries: { drill?: string } | undefined;

  QuickReport: { incidentId?: string; unfinished?: string } | undefined;

  IncidentDetail: { id: string; tab?: string };

  AccidentRegister: { year?: string } | undefined;
  Import: undefined;
  IncidentHistory: { id: string };
  ActionEditor: { id?: string; incidentId?: string } | undefined;
  AnalysisEditor: { incidentId: string; id?: string };

  Observations: { type?: string; drill?: string } | undefined;
  ObservationDetail: { id: string };
  ObservationEditor: { id?: string; type?: string } | undefined;

  SyncStatus: undefined;

  Notifications: undefined;

  Admin: undefined;
  Members: undefined;
  Sites: undefined;
  Automation: undefined;
  Webhooks: undefined;
  ApiKeys: undefined;

  OrganisationSettings: undefined;
  FormEditor: undefined;
  Invite: undefined;
  Settings: undefined;
  Account: undefined;
  ForgotPassword: undefined;
  ResetPassword: { token?: string } | undefined;
  SignIn: undefined;
  SignUp: { code?: string; server?: string } | undefined;
};

export type ScreenName = keyof Params;

export type ScreenProps<Name extends ScreenName> = {
  route: RouteProp<Params, Name>;
  navigation: NativeStackNavigationProp<Params, Name>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Params {}
  }
}
