import type { ComponentType } from 'react';
import { UnfinishedReports } from '../QuickReport/UnfinishedReports';
import { SyncBanner } from '../shared/SyncBanner';
import { UrgentReports } from '../Urgent/UrgentReports';
import { Bell } from './Bell';
import { Counts } from './Counts';
import { EmergencyShortcut } from './EmergencyShortcut';
import { FlaggedIncidents } from './FlaggedIncidents';
import { FormFollowUp } from './FormFollowUp';
import { Greeting } from './Greeting';
import { HomeInsight } from './HomeInsight';
import { Deadlines, SignRequests } from './Investigations';
import { InviteColleagues, InviteFirstColleague } from './InviteColleagues';
import { MyActions } from './MyActions';
import { RecentIncidents } from './RecentIncidents';
import { ReminderOffer } from './ReminderOffer';
import { Shortcuts } from './Shortcuts';
import { TwoFactorNotice } from './TwoFactorNotice';
import { UnfinishedObservation } from './UnfinishedObservation';
import { UnsavedValues } from './UnsavedValues';
import { atAGlance, onceDownloaded, onceRead, StillReading } from './whileReading';

/** What Home is made of, from top to bottom. A section that has nothing to say renders nothing. */
export const homeSections = {
  /** Round buttons in the header, such as the bell. */
  buttons: [Bell] as ComponentType[],

  /** What waits for the user: unsent work, an unfinished report. */
  banners: [
    UrgentReports,
    TwoFactorNotice,
    SyncBanner,
    ...[UnfinishedReports, UnfinishedObservation, UnsavedValues].map(onceRead),
  ] as ComponentType[],

  summary: [Greeting, atAGlance(Counts), InviteFirstColleague] as ComponentType[],

  /** What needs attention: flags, the user's own actions. */
  attention: [
    StillReading,
    ...[FlaggedIncidents, Deadlines, SignRequests, HomeInsight].map(onceDownloaded),
    atAGlance(MyActions),
    ReminderOffer,
  ] as ComponentType[],

  recent: [atAGlance(RecentIncidents)] as ComponentType[],

  /** In the side panel on wide windows, and last on phones. */
  side: [
    onceRead(Shortcuts),
    EmergencyShortcut,
    onceDownloaded(FormFollowUp),
    InviteColleagues,
  ] as ComponentType[],
};
