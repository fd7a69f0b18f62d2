import type { Incident } from '@incident/core/records/incident';

export const incidentName = ({ number, title }: Incident) => (number ? `#${number} ${title}` : title);
