// Keeps one local reminder for each upcoming occurrence.

import { getFormatters, getLanguage, i18n } from '../../i18n';
import type { NotificationService, Reminder } from '../../platform';
import type { Ride } from '../api';

const REMINDER_LEAD_TIME_MS = 30 * 60_000;

/** All of a driver's rides on one occurrence have the same reminder ID. */
function getReminderId({ driverTripId, requestId, rideDate }: Ride): string {
  return `reminder:${driverTripId ?? requestId}:${rideDate}`;
}

function buildReminder(firstRide: Ride, occurrenceRides: readonly Ride[]): Reminder {
  const t = i18n.getFixedT(null, 'notifications');
  const { formatIntersection, formatList, formatTimestampTime } = getFormatters(getLanguage());
  const names = occurrenceRides.map(ride => ride.neighbor?.firstName ?? i18n.t('formerMember'));
  const meeting = {
    intersection: formatIntersection(firstRide.meetLabel),
    time: formatTimestampTime(firstRide.meetAt),
  };
  return {
    id: getReminderId(firstRide),
    title: t('reminder.title', { names: formatList(names) }),
    body: t(occurrenceRides.length > 1 ? 'reminder.firstMeeting' : 'reminder.meeting', meeting),
    data: { subject: 'ride', rideId: firstRide.id },
    timestamp: Date.parse(firstRide.meetAt) - REMINDER_LEAD_TIME_MS,
  };
}

/** `rides` is ordered soonest first. */
function buildReminders(rides: readonly Ride[]): Reminder[] {
  const scheduledRides = rides.filter(ride => ride.state === 'scheduled');
  return scheduledRides.flatMap(ride => {
    const id = getReminderId(ride);
    const occurrenceRides = scheduledRides.filter(other => getReminderId(other) === id);
    return occurrenceRides[0] === ride ? [buildReminder(ride, occurrenceRides)] : [];
  });
}

/** Returns a function that replaces the reminders with those of `rides`, one call at a time. */
export function createReminderScheduler(
  service: NotificationService,
): (rides: readonly Ride[]) => Promise<void> {
  // The system lists only the reminders that it has not displayed yet.
  let previousIds: string[] = [];
  let previousUpdate: Promise<unknown> = Promise.resolve();

  async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
    const obsoleteIds = new Set([...previousIds, ...(await service.listReminderIds())]);
    reminders.forEach(({ id }) => obsoleteIds.delete(id));
    previousIds = reminders.map(({ id }) => id);
    await Promise.all([
      ...[...obsoleteIds].map(id => service.cancelReminder(id)),
      ...reminders.map(reminder => service.scheduleReminder(reminder)),
    ]);
  }

  return rides => {
    const update = previousUpdate.then(() => replaceReminders(buildReminders(rides)));
    previousUpdate = Promise.allSettled([update]);
    return update;
  };
}
