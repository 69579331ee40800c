import { SCORE_LABELS } from '../config/labels';
import { resolveText } from '../config/plan/adaptiveText';
import {
  MEASUREMENT_TRAITS,
  PROGRAM_SCORES,
  SCORE_FOCUS_REASONS,
  TRAIT_FOCUS,
} from '../config/plan/focus';
import { PLAN_SUGGESTIONS } from '../config/plan/habits';
import { ROUTINES } from '../config/plan/routines';
import { PROGRAM_KINDS, type Habit, type ProgramKind } from '../types/plan';
import type {
  HabitSuggestion,
  HabitTemplate,
  LeadingTrait,
  PlanInputs,
  RoutineStep,
  RoutineTime,
} from '../types/planContent';
import { MEASUREMENT_NAMES, type Scan } from '../types/scan';
import { hasHabitTitled } from './habitValidation';

export interface PlanFocus {
  /** Every program, starting with the one to do first. */
  programOrder: ProgramKind[];
  reason: string;
}

export function findLeadingTrait({
  measurements,
  typicalRanges,
}: Pick<Scan, 'measurements' | 'typicalRanges'>): LeadingTrait {
  const { name, deviation } = MEASUREMENT_NAMES.map(measurementName => {
    const { low, high } = typicalRanges[measurementName];
    const offset = measurements[measurementName] - (low + high) / 2;
    return { name: measurementName, deviation: offset / (high - low) };
  }).reduce((largest, next) =>
    Math.abs(next.deviation) > Math.abs(largest.deviation) ? next : largest,
  );
  return MEASUREMENT_TRAITS[name][deviation < 0 ? 0 : 1];
}

/** Orders the programs by their scores when those are visible, and by proportions otherwise. */
export function choosePlanFocus({ visibleScores, leadingTrait }: PlanInputs): PlanFocus {
  const scoredPrograms = PROGRAM_KINDS.flatMap(kind => {
    const score = visibleScores[PROGRAM_SCORES[kind]];
    return score === undefined ? [] : [{ kind, score }];
  }).sort((first, second) => first.score - second.score);

  const [lowest] = scoredPrograms;
  if (lowest) {
    const scoreLabel = SCORE_LABELS[PROGRAM_SCORES[lowest.kind]];
    return {
      programOrder: scoredPrograms.map(program => program.kind),
      reason: `Your ${scoreLabel} score is ${lowest.score}, and ${SCORE_FOCUS_REASONS[lowest.kind]}`,
    };
  }
  if (leadingTrait) {
    const { kind, reason } = TRAIT_FOCUS[leadingTrait];
    return { programOrder: [kind, ...PROGRAM_KINDS.filter(other => other !== kind)], reason };
  }
  return { programOrder: [...PROGRAM_KINDS], reason: 'A steady routine suits every face shape.' };
}

export function buildRoutine(time: RoutineTime, inputs: PlanInputs): RoutineStep[] {
  return ROUTINES[time].map(step => ({ ...step, detail: resolveText(step.detail, inputs) }));
}

/** In the order of the programs that they belong to. */
export function buildSuggestions(inputs: PlanInputs): HabitSuggestion[] {
  return choosePlanFocus(inputs)
    .programOrder.flatMap(kind => PLAN_SUGGESTIONS.filter(suggestion => suggestion.kind === kind))
    .map(suggestion => ({ ...suggestion, reason: resolveText(suggestion.reason, inputs) }));
}

/** True also when the user has renamed the habit, or has typed the same title. */
export function isTemplateAdded(template: HabitTemplate, habits: Habit[]): boolean {
  return (
    habits.some(habit => habit.id === template.id && !habit.isDeleted) ||
    hasHabitTitled(habits, template.title)
  );
}
