import type { ComponentProps } from 'react';
import { TextField } from './TextField';

export function SearchField(props: ComponentProps<typeof TextField>) {
  return <TextField pill hideLabel icon="search-outline" placeholder={props.label} {...props} />;
}
