import type { LegalPage } from '@nightlife/contract';

/** A heading, then paragraphs and lists. */
type Part = [heading: string, ...(string | string[])[]];

export interface LegalText {
  operator: string;
  noOperator: string;
  openProfile: string;
  pages: Record<LegalPage, { title: string; parts: Part[] }>;
}

export const english: LegalText = {
  operator: 'Who runs this service',
  noOperator: 'Its operator has not given a name or contact.',
  openProfile: 'Open Profile in the web app',
  pages: {
    privacy: {
      title: 'Privacy',
      parts: [
        [
          'What is stored',
          "Your username, a hash of your password, your name, birth date, university and city, the nights you mark, your friends, the people you block, the artists you follow, your reports and alerts, and your phone's push token. If you organize, your nights and posters too. Reports of you, and moderators' decisions about you or your nights, are kept with your account.",
          'When you accepted the terms is stored too. All of it is used only to run this service for you. There is no advertising or tracking, and nothing is sold.',
        ],
        [
          'Who sees it',
          "Anyone with an account can find your name and tag, unless one of you blocked the other. Only your friends see where you are going. Everyone else, organizers and moderators included, sees only counts. Moderators see the name of a night's organizer and of a reported person. They read reports without their author's name, and can suspend an author without learning it.",
          'Anyone with the link of a night that is open to all sees its poster, time, venue, lineup and description, without counts or names. Its venue is offered to other organizers.',
        ],
        [
          'Your location',
          'It is rounded to about 100 m, used to order the list, and never stored. Only the nearest city is saved. Map pictures come from Mapbox, which sees the area that you look at.',
        ],
        [
          'On your device',
          'The app keeps your session and a copy of your lists, so that it opens offline. Signing out erases them. It sets no cookies.',
        ],
        [
          'Daily limits',
          'Nights, drafts, new artists, posters, reports and changes of university are limited each day, so the time of each is kept for a day. When a sign-in fails, or an account under a week old publishes, a keyed hash of the network address is kept for up to a day. The address itself is never stored.',
        ],
        [
          'Your rights',
          'Your data is kept until you delete your account. Profile lets you correct it or delete it. For a copy, or any other request, write to the operator. You can also complain to the Portuguese data protection authority, the CNPD.',
        ],
      ],
    },
    terms: {
      title: 'Terms',
      parts: [
        [
          'The service',
          'You must be 16 or older. The app lists nights and sells no tickets. Organizers answer for their nights, which may change or have age limits of their own.',
        ],
        [
          'What may not be posted',
          'This covers names, nights, posters, artists and reports. Abusive content and abusive people are not tolerated.',
          [
            'Anything illegal, or that promotes it',
            'Hate, threats, harassment or humiliation of anyone',
            'Sexual or violent content, and anything that endangers minors',
            "Someone else's private details, home address or picture without their consent",
            'Nights that are not real, scams and spam',
            'Passing yourself off as another person or organization',
            'Posters or text that you have no right to use',
          ],
        ],
        [
          'What you publish',
          'It stays yours. You let this service show it in the app and at its link until you delete it.',
        ],
        [
          'Reports and moderation',
          'You can report any night or person, and block any person. Moderators may hide a night or suspend an account that breaks these terms. To contest a decision, write to the operator.',
        ],
      ],
    },
    'delete-account': {
      title: 'Deleting an account',
      parts: [
        [
          'How',
          'Sign in, on a phone or in any browser, and choose “Delete my account” at the foot of Profile. If you never finished your profile, it is at the foot of that form. If you lost your password, the sign-in page takes your recovery code.',
        ],
        [
          'What goes, and what stays',
          'Deleting your account takes you out of every count and list at once, and erases the rest within a day. If that cancels a night of yours, those who were going keep an alert with its title and date.',
          "Your reports stay, without your name or words. The operator's backups hold your data until they are replaced.",
        ],
      ],
    },
    credits: {
      title: 'Data credits',
      parts: [
        [
          'Address and map data',
          "Addresses: Instituto Nacional de Estatística, I.P., Base Nacional de Moradas. © OpenStreetMap contributors (ODbL). Contains data from Carris Metropolitana (ODbL and CC BY 4.0). Geographic information provided by the Directorate-General of the Territory (DGT). Data from Who's On First (https://whosonfirst.org/docs/licenses/), GeoNames (CC BY), Quattroshapes (CC BY) and Eurostat. Contains data from SMTUC, Serviços Municipalizados de Transportes Urbanos de Coimbra, published on dados.gov.pt (CC BY 4.0), and from Wikidata (CC0). Other countries' outlines from Natural Earth. Institution names from the Direção-Geral do Ensino Superior (DGES) and the Research Organization Registry (CC0). The data has been modified.",
          'Some squares, streets and campuses were compiled by a language model, and their points are approximate.',
        ],
      ],
    },
  },
};
