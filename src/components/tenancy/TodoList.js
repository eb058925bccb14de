import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canSnooze } from '../../../domain/tenancy/todos';
import { useFormat } from '../../hooks/useFormat';
import { useTodos } from '../../hooks/useTodos';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import SectionTitle from '../common/SectionTitle';

const LINK_BY_TODO_TYPE = {
  lateRent: { icon: 'alert-circle-outline', routeName: 'Tenancy' },
  signatureWaiting: { icon: 'create-outline', routeName: 'Signing' },
  leaseEnding: { icon: 'calendar-outline', routeName: 'Tenancy' },
  indexRise: { icon: 'trending-up-outline', routeName: 'IndexRiseForm' },
};

/** Renders nothing when there is nothing to do. */
const TodoList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatMoney } = useFormat();
  const { todos, snooze } = useTodos();
  if (todos.length === 0) return null;

  const renderTodo = (todo) => {
    const { type, contract, date, amount } = todo;
    const { icon, routeName } = LINK_BY_TODO_TYPE[type];
    const params = { houseId: contract.houseId, contractId: contract.id };
    return (
      <View key={`${type}/${contract.id}`} style={styles.todo}>
        <View style={styles.link}>
          <ListRow
            icon={icon}
            title={t(`todos.${type}.title`)}
            subtitle={`${contract.tenantName} · ${t(`todos.${type}.date`, { day: formatDay(date) })}`}
            onPress={() => navigation.navigate(routeName, params)}
          >
            {amount > 0 && <Pill tone="error" label={formatMoney(amount)} />}
          </ListRow>
        </View>
        {canSnooze(todo) && (
          <IconButton
            icon="notifications-off-outline"
            color="secondary"
            label={t('todos.snooze', { name: contract.tenantName })}
            onPress={() => snooze.run(todo)}
          />
        )}
      </View>
    );
  };

  return (
    <>
      <SectionTitle title={t('todos.title')} />
      {todos.map(renderTodo)}
    </>
  );
};

const styles = StyleSheet.create({
  todo: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
});

export default TodoList;
