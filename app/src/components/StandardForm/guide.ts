import { createContext } from 'react';
import type { View } from 'react-native';

/** How the fields of a form and the page around them find each other. Ids are `<section id>/<key>`. */
export interface Guide {
  /** Where a question is drawn, so that "next open question" can go there. */
  anchor(id: string, view: View | null): void;
  /** The user is at this question, so the next open one comes after it. */
  visit(id: string): void;
  /** Goes on to the next open question. */
  advance(): void;
  /** The answer could not be saved. */
  markUnsaved(id: string, unsaved: boolean): void;
}

export const GuideContext = createContext<Guide | undefined>(undefined);
