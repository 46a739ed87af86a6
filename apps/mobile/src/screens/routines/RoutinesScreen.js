import { oldestFirst } from '@selfcare/planner';
import { CATEGORIES } from '@selfcare/records';
import groupBy from 'lodash/groupBy';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { OnceArrived } from '../../components/account/OnceArrived';
import { AddButton, Button } from '../../components/common/Button';
import { SectionTitle } from '../../components/common/Card';
import { CategoryFilter, categoryInUse } from '../../components/common/CategoryFilter';
import { Message } from '../../components/common/Message';
import { ListPage, TabTitle } from '../../components/common/Page';
import { RoutineRow } from '../../components/routines/RoutineRow';
import { useRoutineActions } from '../../hooks/useRoutineActions';
import { selectRoutines } from '../../store/selectors/records';
import { CATEGORY, labelIn } from '../../text/labels';

function listItems(routines, only) {
  const groups = groupBy([...routines].sort(oldestFirst), ({ category }) => category);
  const categories = [...new Set([...CATEGORIES, ...Object.keys(groups)])];
  return categories
    .filter((category) => groups[category] && (!only || category === only))
    .flatMap((category) => [
      { key: category, category: labelIn(CATEGORY, category) },
      ...groups[category].map((routine) => ({ key: routine.id, routine })),
    ]);
}

export function RoutinesScreen() {
  const actions = useRoutineActions();
  const routines = useSelector(selectRoutines);
  const [chosen, setChosen] = useState(null);
  const filter = categoryInUse(routines, chosen);
  const items = useMemo(() => listItems(routines, filter), [filter, routines]);
  const renderItem = useCallback(
    ({ item: { category, routine } }) =>
      category ? (
        <SectionTitle icon={category.icon} title={category.label} />
      ) : (
        <RoutineRow routine={routine} actions={actions} />
      ),
    [actions],
  );

  return (
    <ListPage
      header={
        <>
          <TabTitle title="Routines" />
          <CategoryFilter records={routines} value={filter} onChange={setChosen} />
        </>
      }
      items={items}
      screensAhead={2}
      renderItem={renderItem}
      footer={
        routines.length === 0 && (
          <OnceArrived>
            <Message
              icon="list-outline"
              title="No routines yet"
              text="Write your own, or start from an example."
            >
              <Button label="Create routine" onPress={actions.create} />
            </Message>
          </OnceArrived>
        )
      }
      floating={<AddButton label="New routine" onPress={actions.create} />}
    />
  );
}
