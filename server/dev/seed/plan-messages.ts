import type { NewMessage } from '../../src/messages/messages.repository.js';

export type MessagePlan = [
  dayOffset: number,
  time: string,
  direction: NewMessage['direction'],
  body: string,
  details?: Pick<NewMessage, 'fullText' | 'attachmentNames'> & { isUnread?: boolean },
];

const ANA_REPLY =
  'What a day! The kids haven’t stopped talking about that grouper. Photo attached.';

/** Each thread concerns the guest's latest booking, and is listed earliest first. */
export const MESSAGE_PLANS_BY_GUEST: Record<string, MessagePlan[]> = {
  'Dana Whitfield': [
    [-1, '16:10', 'out', 'Forecast looks great for tomorrow. Meet at the marina ramp at 6:45.'],
    [-1, '17:02', 'in', 'Perfect. Do the kids need fishing licenses?'],
    [-1, '17:06', 'out', 'No, everyone is covered on my boat.'],
    [0, '05:55', 'in', 'Is there parking at the ramp?', { isUnread: true }],
  ],
  'Chris Albright': [
    [-3, '18:20', 'out', 'You’re all set for offshore. Bring lunch; ice and water are on me.'],
    [-1, '20:41', 'in', 'One of our guys gets seasick. How do the seas look?', { isUnread: true }],
  ],
  'Marcus Oyelaran': [
    [-2, '12:15', 'in', 'Should I bring my own 8-weight, or do you have one rigged?'],
    [-2, '15:48', 'out', 'Bring yours if you love it. I’ll have two rigged with crab flies.'],
    [-1, '08:03', 'in', 'Great, I’ll travel light. See you at one.'],
  ],
  'Ana Lindqvist': [
    [-2, '16:30', 'out', 'Thanks for fishing with us today, Ana.'],
    [
      -2,
      '19:12',
      'in',
      ANA_REPLY,
      {
        attachmentNames: ['IMG_4127.jpeg'],
        fullText: `${ANA_REPLY}\n\nSent from my iPhone\n\n> Thanks for fishing with us today, Ana.`,
      },
    ],
    [-2, '19:40', 'out', 'They earned it! Blacken those fillets, three minutes a side.'],
  ],
  'Kim Sato': [
    [-4, '09:30', 'out', 'Hi Kim, I’m Alex and I’ll be your captain. Any fish on your wish list?'],
    [-4, '11:05', 'in', 'My dad has never caught a snook, so that would make his year.'],
  ],
  'Lee Park': [
    [-6, '13:22', 'in', 'Can we add my nephew? That makes three of us.'],
    [-6, '17:10', 'out', 'Done. There’s plenty of room for three.'],
  ],
  'Tom Becker': [
    [-9, '10:02', 'in', 'It’s our anniversary. Is a bottle of champagne okay on board?'],
    [-9, '12:37', 'out', 'Of course. I’ll keep it on ice, and I know just the spot for sunset.'],
  ],
};
