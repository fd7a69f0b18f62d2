import { lazyComponent } from '../components/kit/lazyComponent';

/** Apart from the screen table, so that the report form can load it ahead. */
export const IncidentDetail = lazyComponent(
  async () => (await import('../screens/IncidentDetail')).IncidentDetail,
);
