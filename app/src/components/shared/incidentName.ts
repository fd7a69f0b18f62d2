export function incidentName(number: number | undefined, title: string): string {
  return number ? `#${number} ${title}` : title;
}
