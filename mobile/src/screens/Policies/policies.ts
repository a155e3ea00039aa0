// These texts describe the product, so a change to docs/privacy-and-safety.md usually needs one here.
import { PURGE_DELAY_DAYS } from '@crewfolk/contract/account';
import { MIN_AGE } from '@crewfolk/contract/profiles';

export interface Policy {
  title: string;
  introduction: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export const COMMUNITY_RULES: Policy = {
  title: 'Community rules',
  introduction:
    'Crewfolk is for making things together, and some members are teenagers. We do not tolerate abuse or objectionable content.',
  sections: [
    {
      heading: 'Be yourself',
      paragraphs: [
        `You must be at least ${MIN_AGE}. Give your real date of birth, keep one account, and don't pose as someone else.`,
        'Show only work that you made or have permission to show, and link only your own Instagram.',
      ],
    },
    {
      heading: 'Keep teenagers safe',
      paragraphs: [
        'Never sexualise anyone under 18, ask them for private pictures, or press them to keep secrets, move to another app or meet alone.',
        "If you're under 18, tell an adult you trust before you meet anyone or take a job.",
      ],
    },
    {
      heading: 'Treat people well',
      paragraphs: [
        "No bullying, threats, hate or sexual content. Don't encourage violence or self-harm, share someone's private details, or post anything illegal.",
      ],
    },
    {
      heading: 'Deal honestly',
      paragraphs: [
        'No spam or scams. Post only real gigs, services and events. Crewfolk handles no payments, so agree terms before you start.',
      ],
    },
    {
      heading: 'If something is wrong',
      paragraphs: [
        "Report a profile, message, listing or event from its menu, or block the person. They aren't told. You can also write to Support from Settings.",
        'We remove content and suspend accounts that break these rules. If someone is in danger, call the emergency services first.',
      ],
    },
  ],
};

export const PRIVACY_TERMS: Policy = {
  title: 'Privacy terms',
  introduction:
    'We use your information to run Crewfolk and keep it safe. There are no ads, and the app never reads your contacts or asks where you are.',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: [
        'Your e-mail address or phone number, your date of birth, and what you add: your profile, work, messages, files, connections, groups, listings, events, bookings and reports.',
        'From Instagram we keep only your handle, the links you paste and their public previews. We remove the location from photos, videos and sound files, and your recent searches stay on your phone.',
      ],
    },
    {
      heading: 'Who sees it',
      paragraphs: [
        'Members see your profile, work, listings and events. Anyone who is given the link to your photo or a work sample can open it. A host sees who booked.',
        'Messages and their files are for the people in that chat. They are not end-to-end encrypted, so our support team can read them.',
        'Other members never see your sign-in address, date of birth or age.',
      ],
    },
    {
      heading: 'Other companies',
      paragraphs: [
        "A mail or text-message service gets your address to deliver your sign-in code. Crash reports, which hold no messages, may go to Google's Crashlytics.",
      ],
    },
    {
      heading: "If you're under 18",
      paragraphs: [
        'You see the note on a request only after you accept it, and group invitations only from your connections. The same applies while Support checks a date of birth.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        `You can delete your account in Settings. Your profile is hidden at once, and your data is erased after ${PURGE_DELAY_DAYS} days. What other people wrote stays, and a report keeps a copy of what was reported until either account is erased.`,
        'To correct your date of birth, change your sign-in address or ask about your data, write to Support from Settings.',
      ],
    },
  ],
};
