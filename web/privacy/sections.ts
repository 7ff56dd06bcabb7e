import {
  mdiAccessPoint,
  mdiCellphoneLock,
  mdiCloudUploadOutline,
  mdiDeleteOutline,
  mdiEyeOutline,
  mdiFlagCheckered,
  mdiHeartPulse,
  mdiServerOutline,
} from '@mdi/js';

import type { Tone } from '@/web/shared/Icon';

interface PrivacySection {
  icon: string;
  tone?: Tone;
  title: string;
  paragraphs: string[];
}

/** Change this together with docs/privacy.md and config/privacyManifest.ts. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    icon: mdiCellphoneLock,
    tone: 'success',
    title: 'On your phone',
    paragraphs: [
      'You need no account to ride. Until you look up an event or sign in, the app sends us nothing. It has no advertising and no analytics, and we sell no data.',
      'From Start to Stop, the app records your location, also while the phone is locked, with heart rate and cadence from the sensors that you paired. Before Start, it uses your location only while it is on screen, to show whether GPS is ready.',
      'Rides, your weight and your settings are stored on your phone. On an iPhone they are part of the phone’s own backup, if you make one. A file that you export holds the whole route, and goes wherever you send it.',
    ],
  },
  {
    icon: mdiAccessPoint,
    tone: 'distance',
    title: 'If you ride an event',
    paragraphs: [
      'When you claim a bib, we store it under a random user id, with the team and name that you chose to give. The organiser sees the bib, the team and when you claimed it, but not your name or position.',
      'During an event ride, the app sends your position, speed and progress about every 10 seconds. It sends no coordinates before you reach the course, while you pause, more than 2 km from the course, or after the finish. Viewers never get heart rate, cadence or power. Other rides cannot be watched.',
      'Only someone with one of your links can watch. In Invite only mode they need the link with your key, in Team only mode also your team’s code, and in Public mode any of your links. A link can be passed on. “Revoke key” ends every link as soon as your phone has a signal.',
      'The live track can be watched for 7 days after the start reaches us, and is usually erased within a day after that. Deleting the ride or leaving the event erases it sooner. Your bib, team and name stay until you leave, or the organiser releases the bib or deletes the event.',
    ],
  },
  {
    icon: mdiCloudUploadOutline,
    title: 'If you sign in',
    paragraphs: [
      'Apple or Google gives us an id for your account. We ask Google for your email address too, and ask Apple for nothing more. We never see your password.',
      'Signing in turns on backup. We store each finished ride with its name, its whole route including any part that you trimmed, and its sensor readings, such as heart rate. We also store your climbs, your weight, your bike’s type and weight, and your units. No other rider, viewer or organiser can read your backup.',
    ],
  },
  {
    icon: mdiHeartPulse,
    tone: 'error',
    title: 'Health apps',
    paragraphs: [
      'When you ask, or if you turn on automatic saving, the app saves a ride to Apple Health or Health Connect as a workout with its route, distance and heart rate. That happens on your phone. The app reads nothing that other apps have saved there, and sends nothing from there to us.',
    ],
  },
  {
    icon: mdiDeleteOutline,
    tone: 'warning',
    title: 'Deleting your data',
    paragraphs: [
      'Deleting a ride also erases it from your backup. Only its random id and the time of deletion stay, so that your other phones delete it too.',
      '“Delete account and all rides”, in the app’s Settings, erases your account, backup, event entries and live tracks, and the rides on that phone. If you have not signed in, “Delete all rides” does the same. Signing out or removing the app erases nothing that we store.',
      'Workouts in a health app and files that you exported stay until you delete them there.',
    ],
  },
  {
    icon: mdiEyeOutline,
    tone: 'time',
    title: 'If you follow a rider',
    paragraphs: [
      'You need no account, and the page sets no cookie. Your browser keeps a random id, your map and unit choices, and a pass once you have entered a team code. The rider sees how many people are watching, but not who.',
      'We store the random id while you watch. To limit guessing, we count wrong team codes under a hash of the link and your network address. Both expire within 2 minutes, and are usually erased within a day.',
    ],
  },
  {
    icon: mdiFlagCheckered,
    tone: 'elevation',
    title: 'If you organise',
    paragraphs: [
      'We store your email address, a hash of your password, and your events. Anyone with an event’s code can see its name, date, course, rest stops, bib range and team names. Of a course file, only the line and its elevation leave your browser.',
    ],
  },
  {
    icon: mdiServerOutline,
    title: 'Who else is involved',
    paragraphs: [
      'Our servers are Google’s Firebase. Data is encrypted on its way and where it is stored, but not end to end, so the people who run this service can access it. Firebase logs the network address of each request.',
      'Maps come from Apple on an iPhone and from Google on Android, under their own privacy terms. The provider of a map learns your network address and the area on screen. That also holds for maps on this site, if they show streets.',
    ],
  },
];
