export const settings = {
  title: 'Settings',
  voice: {
    heading: 'Voice',
    enabled: 'Spoken voice',
    enabledDescription: 'Guidance, alarms and answers',
    rate: 'Speech rate',
    rateValue: '{{percent}}%',
    slower: 'Slower speech',
    faster: 'Faster speech',
    playSample: 'Play a sample',
    sample: 'Get off in 2 stops. I will tell you when the next one is yours.',
  },
  alarms: {
    radius: 'Alarm distance',
    radiusDescription: 'For new alarms',
    closer: 'Shorter alarm distance',
    farther: 'Longer alarm distance',
    vibration: 'Vibration',
    vibrationDescription: 'On alarms and taps',
    test: 'Test the alarm',
  },
  accessibility: {
    heading: 'Accessibility',
    hints: 'Accessibility hints',
    hintsDescription: 'The screen reader says how to use each control',
  },
  language: { heading: 'Language', system: 'Automatic', en: 'English', es: 'Español' },
  theme: { heading: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  about: {
    title: 'About',
    link: 'About Ochava',
    linkDescription: 'Version, privacy and credits',
    tagline: 'Getting around {{city}}',
    version: 'Version {{version}}',
    privacyHeading: 'Privacy',
    privacy: {
      accountTitle: 'No account, no ads',
      accountText: 'Your cards, favorites, alarms and settings are saved only on this phone.',
      locationTitle: 'Your location',
      locationText:
        'It goes to the city’s server for nearby stops, searches and trip plans, and is not kept there. It is used in the background only while an alarm or guidance is on.',
      cardsTitle: 'Cards and ID',
      cardsText:
        'A card or ID number is sent only to find a card or its balance. Card photos are read on this phone and deleted.',
      voiceTitle: 'Your voice',
      voiceText:
        'Speech is recognized on this phone. Where the phone cannot do that, you choose between its online recognizer and typing.',
      taxiTitle: 'Taxi',
      taxiText: 'Your pickup, note and phone number go to taxi dispatch when you order.',
    },
    creditsHeading: 'Credits',
    credits: {
      mapTitle: 'Map, streets and places',
      mapText: '© OpenStreetMap contributors, Open Database License',
      transitTitle: 'Timetables and bikes',
      transitText: 'The transit and bike operators of {{city}}',
      softwareTitle: 'Open-source software',
      softwareText:
        'MapLibre (BSD), Tesseract (Apache 2.0), React Native and Expo (MIT), Lucide (ISC), Inter (SIL Open Font License)',
    },
  },
};
