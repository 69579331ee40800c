import type { LegalDocument } from '../types/legal';

/** docs/privacy.md names the code behind each statement. Change the two together. */
export const PRIVACY_POLICY: LegalDocument = {
  headline: 'Your face stays yours',
  highlights: [
    { icon: 'image-off-outline', text: 'Our server measures your photo and never keeps it.' },
    { icon: 'cellphone-lock', text: 'Your results and chats are stored only on this phone.' },
    { icon: 'eye-off-outline', text: 'No account, no ads and no tracking.' },
  ],
  sections: [
    {
      title: 'Your photo',
      paragraphs: [
        'Your photo isn’t sent until you tap Analyze. Then only the part inside the crop box goes to our server, over an encrypted connection and without location or camera details.',
        'The server holds it in memory while it measures your face, then discards it. It is never saved, shared, used to identify you or used to train anything. The measurements aren’t kept there either.',
        'Ovalo keeps a small thumbnail on your phone and deletes its other copies. A photo in your library is never changed.',
      ],
    },
    {
      title: 'Your coach chat',
      paragraphs: [
        'To answer you, our server receives your message, the last few messages of the chat, and your latest face shape with the ratings you can see. It doesn’t store them or pass them to another company.',
      ],
    },
    {
      title: 'What stays on your phone',
      paragraphs: [
        'Your scans, thumbnails, matches, plan, chat history and settings. They are left out of your phone’s backups. Reminders are scheduled on the phone itself.',
      ],
    },
    {
      title: 'What our server keeps',
      paragraphs: [
        'Each request carries your time zone’s offset and a random ID that Ovalo creates on this phone. To apply daily limits, the server keeps a scrambled form of that ID with a count of the day’s scans and coach replies. It deletes them about two days after that day ends.',
        'Your IP address is held in memory for a few minutes to block floods of requests. The server’s logs record the kind, time and outcome of a request, never its content, your ID or your address.',
      ],
    },
    {
      title: 'Crash reports',
      paragraphs: [
        'If Ovalo hits an error, it sends a report to Sentry, a crash reporting service. The report says where in the code it happened and which requests had failed. It also has the app version, technical details of your phone, and a random ID made for crash reports.',
        'Ovalo attaches no photos, screenshots, results or messages, and not the ID that our server sees.',
      ],
    },
    {
      title: 'Payments',
      paragraphs: [
        'Apple or Google handles your subscription. Ovalo learns which plan is active and never sees your payment details.',
      ],
    },
    {
      title: 'Your choices',
      paragraphs: [
        'Delete a scan in History, or choose Delete all data in Settings to erase everything on this phone and get a new random ID. Camera and notification access can be turned off in your phone’s settings.',
        'For questions, use the support link on Ovalo’s page in the App Store or Google Play.',
      ],
    },
  ],
};
