export const SAFETY_ADVICE = [
  {
    title: 'At the event',
    icon: 'people-outline',
    tips: [
      'If anyone makes you uncomfortable, tell a host. You never need a reason to walk away.',
      'Keep your drink and your phone where you can see them.',
      'Plan your journey home before you set off.',
    ],
  },
  {
    title: 'While you chat',
    icon: 'chatbubbles-outline',
    tips: [
      "Keep your surname, address and workplace to yourself until you're sure.",
      'Never send money or bank details, whatever the story.',
      'Never share your sign-in code. We will never ask for it.',
    ],
  },
  {
    title: 'Meeting again',
    icon: 'cafe-outline',
    tips: [
      'Meet somewhere public, and tell a friend where you are going.',
      'Make your own way there and back, with your phone charged.',
      'You can change your mind at any point. So can they.',
    ],
  },
  {
    title: 'Reporting and blocking',
    icon: 'flag-outline',
    tips: [
      "Use the menu in any chat, even a closed one. You can also report someone while you're making your picks.",
      "A block is for good: you'll never be matched or seated together again. It doesn't stop them booking the same event.",
      'The organisers read every report, and never say who sent it.',
      'If a chat vanished before you could report it, contact support.',
    ],
  },
];
