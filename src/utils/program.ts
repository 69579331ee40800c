import { resolveText } from '../config/plan/adaptiveText';
import { DAYS_PER_WEEK } from '../config/plan/limits';
import { PROGRAMS } from '../config/plan/programs';
import type { ProgramKind, ProgramProgress } from '../types/plan';
import type { PlanInputs, Program, ProgramDay, ProgramDayContent } from '../types/planContent';
import type { LocalDate } from '../types/time';

interface ProgramContext {
  inputs: PlanInputs;
  progress: ProgramProgress | undefined;
  unlockedDayCount: number;
  today: LocalDate;
}

function buildDay(
  { title, tasks, habit }: ProgramDayContent,
  dayIndex: number,
  { inputs, unlockedDayCount }: ProgramContext,
): ProgramDay {
  if (dayIndex >= unlockedDayCount) {
    return { dayIndex, title, tasks: [], isLocked: true };
  }
  const resolvedTasks = tasks.map(task => resolveText(task, inputs));
  return { dayIndex, title, tasks: resolvedTasks, habit, isLocked: false };
}

export function buildProgram(kind: ProgramKind, context: ProgramContext): Program {
  const content = PROGRAMS[kind];
  const { completionDates = [], checkedTaskIndexes = [] } = context.progress ?? {};
  const weeks = content.weeks.map((week, weekIndex) => ({
    theme: week.theme,
    days: week.days.map((day, index) => buildDay(day, weekIndex * DAYS_PER_WEEK + index, context)),
  }));
  const days = weeks.flatMap(week => week.days);
  return {
    kind,
    title: content.title,
    summary: resolveText(content.summary, context.inputs),
    expectation: content.expectation,
    weeks,
    dayCount: days.length,
    completedDayCount: completionDates.length,
    currentDay: days[completionDates.length] ?? null,
    checkedTaskIndexes,
    hasFinishedDayToday: completionDates.includes(context.today),
  };
}

export function createProgress(kind: ProgramKind, today: LocalDate): ProgramProgress {
  return { kind, startedAt: today, completionDates: [], checkedTaskIndexes: [] };
}

/** Has no effect unless `dayIndex` is the current day, so a double tap finishes one day. */
export function finishDay(
  progress: ProgramProgress,
  dayIndex: number,
  today: LocalDate,
): ProgramProgress {
  if (dayIndex !== progress.completionDates.length) {
    return progress;
  }
  const completionDates = [...progress.completionDates, today];
  return { ...progress, completionDates, checkedTaskIndexes: [] };
}

/** Makes `dayIndex` the current day again. */
export function reopenDay(progress: ProgramProgress, dayIndex: number): ProgramProgress {
  const completionDates = progress.completionDates.slice(0, dayIndex);
  return { ...progress, completionDates, checkedTaskIndexes: [] };
}

export function toggleTask(progress: ProgramProgress, taskIndex: number): ProgramProgress {
  const indexes = progress.checkedTaskIndexes;
  const checkedTaskIndexes = indexes.includes(taskIndex)
    ? indexes.filter(index => index !== taskIndex)
    : [...indexes, taskIndex];
  return { ...progress, checkedTaskIndexes };
}

/** The line under a program's title. */
export function describeProgress(program: Program): string {
  const { currentDay, dayCount, completedDayCount } = program;
  if (!currentDay) {
    return `All ${dayCount} days finished`;
  }
  if (currentDay.isLocked) {
    return `Day ${currentDay.dayIndex + 1} unlocks with Pro`;
  }
  if (program.hasFinishedDayToday) {
    return `Day ${completedDayCount} done today`;
  }
  return `Day ${currentDay.dayIndex + 1}: ${currentDay.title}`;
}
