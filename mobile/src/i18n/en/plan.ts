export const plan = {
  time: {
    example: 'For example {{clock}}',
    earlier: '15 minutes earlier',
    later: '15 minutes later',
    empty: 'Type a time, such as 9:30.',
    notATime: "That isn't a time of day. Try 9:30, 1430 or 2:30 pm.",
    amOrPm: 'Is that {{morning}} or {{afternoon}}? Type one of them, or add am or pm.',
  },
  day: {
    title: 'When do you set out?',
    date: 'Date',
    startTime: 'Start time in {{city}}',
    startNow: 'Start now',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    past: "It's already {{clock}} in {{city}}. Choose a later time or another day.",
    ends: {
      sunset: 'Sunset {{clock}}',
      midnightSun: 'Midnight sun, so the day ends at {{clock}}',
      polarNight: 'Polar night, so the day ends at {{clock}}',
    },
    timeToWalk: '{{duration}} to explore',
    noTimeLeft: 'no time left by then',
  },
} as const;
