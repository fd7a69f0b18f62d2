import { Fragment } from 'react';

/** Only the web needs an element here. */
export const FieldGroup = Fragment;
