import type { RootStackParams } from '../../navigation/routes';

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
}

const CONTACT_SECTION = {
  heading: 'Contact',
  text: "Use the support contact on Gavelday's page in the App Store or Google Play.",
};

const TERMS: LegalDocument = {
  title: 'Terms',
  summary:
    'Gavelday runs auctions for sports drafts. Bids are only numbers, only hosts pay, and what you add stays yours.',
  sections: [
    {
      heading: 'Your account',
      text: 'You must be at least 13, or older where your country requires it. You are responsible for what is done with your account, and can delete it in Profile at any time.',
    },
    {
      heading: 'No money changes hands',
      text: 'Budgets, bids and prices have no cash value, even when they are shown in a currency. Gavelday takes no stakes and pays no prizes, and must not be used for gambling.',
    },
    {
      heading: 'What you add',
      text: "Your lists, names and pictures stay yours. You let us store them and show them to the people in your auction. Add a person's name or photo only with their permission.",
    },
    {
      heading: 'What is not allowed',
      text: 'We do not tolerate hateful, abusive, explicit or unlawful content, spam, impersonation, or interfering with the service. In Search you can report an auction or hide its host. We may remove content and close accounts that break these terms.',
    },
    {
      heading: 'Subscriptions',
      text: 'Hosting needs a plan, sold through the App Store or Google Play at the price shown before you buy. It renews until you cancel it in the store, which also handles refunds. Deleting the app or your account does not cancel it.',
    },
    {
      heading: 'Results and availability',
      text: 'The host runs each auction, can correct its sales and settles its disputes. Gavelday is provided as it is, and networks can fail. As far as the law allows, we are not liable for a missed bid or for the outcome of an auction. Your rights as a consumer are not affected.',
    },
    CONTACT_SECTION,
  ],
};

const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy Policy',
  summary:
    'We keep what is needed to run your auctions. There are no ads, and we never sell your data or track you across apps.',
  sections: [
    {
      heading: 'What we store',
      text: 'Your name, email address and account identifier from Apple or Google, and the link to your Google picture. Your settings, recent searches and hidden hosts. The auctions you host or join, with their lists, pictures and bids. Any auction you report. For a plan, the purchase record from the store, never your card details.',
    },
    {
      heading: 'What others see',
      text: "People in an auction see its lists, pictures and bids, and the names of those who joined. Any signed-in user can find and watch a listed auction, and sees its host's name. Anyone with a big-screen link sees its teams, players and bids. Other users never see your email address.",
    },
    {
      heading: 'Who handles it for us',
      text: 'Google Firebase provides sign-in, storage and crash reports, and receives your IP address when the app connects. Apple and Google handle payments.',
    },
    {
      heading: 'Crash reports',
      text: 'When the app fails, it sends the error, the device model, the system and app versions, and an identifier of the installation. We do not attach your name or email address.',
    },
    {
      heading: 'On your device',
      text: 'The app keeps a copy of your auctions so that it works offline, and signing out erases that copy. It reads only the photos and files that you pick.',
    },
    {
      heading: 'Deleting your data',
      text: 'We keep your data until you delete it. Delete account, in Profile, erases your profile and every auction you host, and removes your name from the auctions you joined. Your bids stay there under their team. Files that people have already exported stay with them.',
    },
    CONTACT_SECTION,
  ],
};

export const LEGAL_DOCUMENTS: Record<RootStackParams['Legal']['document'], LegalDocument> = {
  terms: TERMS,
  privacy: PRIVACY_POLICY,
};
