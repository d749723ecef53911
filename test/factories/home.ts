export function buildReminder(fields = {}) {
  return {
    id: 'reminder-1',
    siteId: 'site-1',
    siteName: 'Shop roof',
    serviceKind: 'cleaning',
    dueDate: '2027-01-16',
    bookedDate: null,
    ...fields,
  };
}

export function buildHome({ siteCounts, ...fields } = {}) {
  return {
    siteCounts: { total: 1, due: 0, overdue: 0, booked: 0, issues: 0, ...siteCounts },
    nextBooking: null,
    reminders: [],
    latestTip: null,
    slotHours: {
      morningStart: '07:00:00',
      morningEnd: '11:00:00',
      afternoonStart: '15:00:00',
      afternoonEnd: '18:00:00',
    },
    ...fields,
  };
}
