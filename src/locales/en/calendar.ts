export const calendar = {
    title: 'Calendar',
    hint: 'Field days, courses and assemblies',
    keywords: 'events agenda dates meeting assembly field day course training talk fair month',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    thisMonth: 'This month',
    wholeMonth: 'Show the whole month',
    eventCount: (count: number): string => (count === 1 ? '1 event' : `${count} events`),
    timing: {today: 'Today', past: 'Past'},
    none: {title: 'No events in this month', hint: 'Use the arrows to see other months.'},
};
