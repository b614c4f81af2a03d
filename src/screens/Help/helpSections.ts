import { formatInteger } from '../../../domain/amountFormat';
import { MAX_LOT_COUNT, MAX_TEAM_COUNT } from '../../../domain/limits';
import { PLAN_FEATURES } from '../../../domain/plans';
import { UPCOMING_DAY_COUNT } from '../../../domain/search/listings';

export interface HelpEntry {
  question: string;
  answer: string;
}

export const HELP_SECTIONS: { title: string; entries: HelpEntry[] }[] = [
  {
    title: 'Joining',
    entries: [
      {
        question: 'How do I join an auction?',
        answer:
          'Tap the link in your invitation, or choose Join with code in My Auctions and enter the 8 digits. Then pick a free team to bid for, or Watch. Joining is free.',
      },
      {
        question: 'Why can I only watch?',
        answer:
          'An auction found in Search opens for watching. To take a team, ask the host for the code and enter it in Join with code.',
      },
      {
        question: 'I picked the wrong team. Can I change?',
        answer:
          'Yes, from the menu in the auction room, until your first bid. After that, ask the host to release your team, then enter the code again.',
      },
    ],
  },
  {
    title: 'Bidding',
    entries: [
      {
        question: 'Why does it say "Insufficient budget" when I have money left?',
        answer:
          'You must keep enough to fill the rest of your squad at the lowest base price still in the pool. With 100 left, two places to fill and a lowest base price of 50, you can bid up to 50. If the host sets a minimum squad, only that many places count.',
      },
      {
        question: 'Two of us bid at the same time. Who leads?',
        answer:
          'The bid that reached the server first. The other team sees "Outbid" and can bid again. Gavelday never raises a bid for you.',
      },
      {
        question: 'Can someone win with a last-second bid?',
        answer:
          'Only if nobody answers it. A bid in the final 10 seconds puts the countdown back to 10, and every device counts down on the same clock.',
      },
      {
        question: 'Can I take back a bid?',
        answer:
          'Ask the host. While bidding is open they can undo the last bid, and the one before it leads again.',
      },
      {
        question: 'What does Skip do?',
        answer:
          'In a number draft, it takes your team out of the bidding for that number, and cannot be undone. When every other team that could bid has skipped, the number closes early. The leading team cannot skip.',
      },
    ],
  },
  {
    title: 'Hosting',
    entries: [
      {
        question: 'Which format should I choose?',
        answer:
          'In a player auction, teams bid for players. In a team auction, people bid to own teams, each with a budget of their own. In a number draft, numbers are drawn at random and teams bid or skip. The format is fixed once you add your list.',
      },
      {
        question: 'How do I add a long list of players?',
        answer: `In Setup, choose Import list. Paste from a spreadsheet or a chat, or pick a CSV or Excel file, and check the preview before adding. An auction holds up to ${formatInteger(MAX_LOT_COUNT)} players.`,
      },
      {
        question: 'Can captains join their teams before bidding?',
        answer:
          'Yes. Before you start, choose Captains above the player list in Setup, then tap one for each team. A captain takes a squad place, and is free unless you set a price.',
      },
      {
        question: 'Does a scheduled auction start by itself?',
        answer:
          'No. Everyone is reminded, and you tap Start auction when the room is ready. You need two teams, one player, a plan that covers your teams, and a connection.',
      },
      {
        question: 'What if an owner has no phone?',
        answer:
          'They can bid aloud while you enter the bids for their team. The same budget rules apply, and the history shows that the host entered them.',
      },
      {
        question: 'Can I bid in my own auction?',
        answer:
          'Yes. In Setup, tap a team that has no owner and choose Take it myself. Everyone can check what you did as host under Activity, in the menu.',
      },
      {
        question: 'How do I fix a wrong sale?',
        answer:
          'In the report, open the menu and choose Correct a sale. Change the team or the price, or return the player to the pool with a refund. Later sales stand. After the auction has finished, a refunded player is marked unsold instead.',
      },
      {
        question: 'What happens to unsold players?',
        answer:
          'After the last player you can run another round of all or some of them, at a lower base price if you like. If you finish early, the rest are marked unsold.',
      },
    ],
  },
  {
    title: 'Connection',
    entries: [
      {
        question: 'What if the Wi-Fi drops?',
        answer:
          "The host can keep going. Changes are saved on the host's device and sync by themselves, and any that could not be applied are listed for review. Bidders need a connection, so they bid aloud until it is back.",
      },
      {
        question: 'Why does it say "Waiting for the host"?',
        answer:
          "Time is up, but only the host's device closes the bidding, and it is offline or the app is closed. The top bid stands until the host is back.",
      },
    ],
  },
  {
    title: 'Big screen and reports',
    entries: [
      {
        question: 'How do I show the auction on a TV or projector?',
        answer:
          'With Pro or Premium, choose Big screen. Open its link in any browser, or mirror your device. The link is view-only, never shows the join code, and works until 24 hours after the auction finishes.',
      },
      {
        question: 'How do I share the results?',
        answer:
          'Open the report and choose Export CSV for a spreadsheet or Export PDF for printing. Exports keep working after a plan ends.',
      },
    ],
  },
  {
    title: 'Notifications and Search',
    entries: [
      {
        question: 'Which notifications will I get?',
        answer:
          'Start reminders come 15 minutes before a scheduled start and at the start time, or when the host starts early. A key bid is a top bid of twice the base price or more. Final moments are the last 10 seconds. None is sent for your own bid or while you are in that auction room. Choose which you want in Profile.',
      },
      {
        question: 'Why did I miss an alert?',
        answer:
          'Key-bid and final-moment alerts need the app to be running, so keep it open during an auction. Start reminders arrive with the app closed, but follow a new start time only after you next open it. On Android, allow "Alarms & reminders" for Gavelday to get them on the minute.',
      },
      {
        question: 'Why is my auction not in Search?',
        answer: `Search shows auctions set to Listed in Search that are live or start within ${UPCOMING_DAY_COUNT} days. One with no start time appears when you start it.`,
      },
    ],
  },
  {
    title: 'Plans and account',
    entries: [
      {
        question: 'Who needs a plan?',
        answer: `Only the host. Basic covers ${PLAN_FEATURES.basic.teamLimit} teams an auction and Pro ${PLAN_FEATURES.pro.teamLimit}. Premium covers any number, up to the ${MAX_TEAM_COUNT} that an auction can hold. Pro and Premium add the big screen.`,
      },
      {
        question: 'What if my plan ends mid-auction?',
        answer:
          'The auction carries on. You need a plan again to create or start an auction, add a team or make a new big-screen link.',
      },
      {
        question: 'How do I cancel or restore my plan?',
        answer:
          'Tap your plan in Profile, then Manage subscription or Restore purchases. Deleting the app or your account does not cancel a subscription.',
      },
      {
        question: 'Does real money change hands?',
        answer:
          'No. Budgets and bids are only numbers, even when they are shown in a currency. Gavelday takes no stakes and pays no prizes.',
      },
    ],
  },
];
