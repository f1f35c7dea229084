/** Invented text for sample alerts, hard-wrapped as NWS products are. */
export interface EventTemplate {
  /** Phenomenon and significance. Messages from local authorities have no VTEC. */
  vtecCode?: string;
  severity: string;
  description: string;
  instruction: string;
}

export const GENERIC_TEMPLATE: EventTemplate = {
  severity: 'Moderate',
  description: 'This is a sample alert. No real emergency is in progress.',
  instruction: 'Follow the directions of local officials.',
};

export const EVENT_TEMPLATES: Record<string, EventTemplate | undefined> = {
  'Flash Flood Warning': {
    vtecCode: 'FF.W',
    severity: 'Severe',
    description:
      '* WHAT...Flash flooding from heavy rain. Three to five inches have\nfallen, and two more are possible.\n\n* WHERE...Low streets of Sample Bay near the Sample River.\n\n* IMPACTS...Water is rising quickly over roads, underpasses and\nground floors.',
    instruction: 'Move to higher ground now. Do not walk or drive into water that\ncovers a road.',
  },
  'Flood Watch': {
    vtecCode: 'FA.A',
    severity: 'Severe',
    description:
      '* WHAT...Heavy rain may cause flooding.\n\n* WHERE...Sample Bay and the surrounding county.\n\n* IMPACTS...Creeks and storm drains may overflow.',
    instruction: 'Be ready to move to higher ground if a warning is issued.',
  },
  'Tornado Warning': {
    vtecCode: 'TO.W',
    severity: 'Extreme',
    description:
      'A storm with strong rotation is three miles southwest of Sample Bay,\nmoving northeast at 30 mph.\n\nHAZARD...Tornado.\n\nIMPACT...Flying debris will endanger anyone outdoors.',
    instruction:
      'Go to a basement or a windowless room on the lowest floor of a sturdy\nbuilding now. Protect your head.',
  },
  'Hurricane Warning': {
    vtecCode: 'HU.W',
    severity: 'Extreme',
    description:
      '* WIND...Hurricane-force wind is expected within 36 hours.\n\n* STORM SURGE...Six to nine feet along the shore.',
    instruction: 'Leave now if you are in an evacuation zone. Finish preparations today.',
  },
  'Wind Advisory': {
    vtecCode: 'WI.Y',
    severity: 'Moderate',
    description: '* WHAT...South wind of 25 mph with gusts to 45 mph.\n\n* WHERE...The coast.',
    instruction: 'Secure loose objects and take care on bridges.',
  },
  'Frost Advisory': {
    vtecCode: 'FR.Y',
    severity: 'Minor',
    description: '* WHAT...Temperatures near 34 degrees will cause frost.',
    instruction: 'Cover tender plants.',
  },
  'Evacuation Immediate': {
    severity: 'Extreme',
    description: 'County officials have ordered everyone in this area to leave.',
    instruction: 'Leave now. Take medicine, pets and documents.',
  },
};
