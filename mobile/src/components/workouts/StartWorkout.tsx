import { formatCount } from '@tracker/core/format';
import { setsIn } from '@tracker/core/workouts/running';
import type { Routine } from '@tracker/core/workouts/workouts';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';
import { beginWorkout, useRunningWorkout } from '@/store/runningWorkout';
import { useRoutines } from '@/store/workouts';
import { Refusable } from './Refusable';

const openEditor = (id?: string) =>
  router.push({ pathname: '/workout/routine', params: id ? { id } : {} });

/** Starts a routine, or with none given an empty workout, unless one is running. */
export function useStartWorkout() {
  const running = useRunningWorkout();
  const logged = setsIn(running?.exercises ?? []).length;
  return async (routine?: Routine) => {
    const question = {
      title: 'Replace the running workout?',
      message: `This deletes ${formatCount(logged, 'logged set')}. To keep your work, resume the workout and finish it.`,
      confirmLabel: 'Replace workout',
      destructive: true,
    };
    if (routine && logged > 0 && !(await confirm(question))) return;
    if (routine || !running) await beginWorkout(routine);
    router.navigate('/workout/active');
  };
}

/** The ways to begin: empty, or from a routine. */
export function StartWorkout() {
  const routines = useRoutines();
  const running = useRunningWorkout();
  const start = useStartWorkout();
  return (
    <Column gap="lg">
      <Button
        icon="play"
        label={running ? 'Resume workout' : 'Start workout'}
        onPress={() => start()}
      />
      <Column gap="sm">
        <SectionHeading
          title="Routines"
          action={
            <IconButton icon="add" tone="accent" label="New routine" onPress={() => openEditor()} />
          }
        />
        <CardList>
          {routines.length === 0 && (
            <ListRow
              icon="list"
              title="Create a routine"
              detail="Plan exercises and sets once, then start in one tap."
              onPress={() => openEditor()}
            />
          )}
          {routines.map((routine) => (
            <Refusable key={routine.id} refusal={routine.refusal}>
              <ListRow
                title={routine.name}
                aria-label={`Edit ${routine.name}`}
                detail={[
                  formatCount(routine.items.length, 'exercise'),
                  formatCount(
                    routine.items.reduce((sum, { targetSets }) => sum + targetSets, 0),
                    'set',
                  ),
                ].join(' · ')}
                onPress={() => openEditor(routine.id)}
                trailing={
                  <Button
                    compact
                    look="wash"
                    label="Start"
                    aria-label={`Start ${routine.name}`}
                    onPress={() => start(routine)}
                  />
                }
              />
            </Refusable>
          ))}
        </CardList>
      </Column>
    </Column>
  );
}
