import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listTodos } from '../../../domain/tenancy/todos';
import { useBooks, useToday } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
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
  const { contracts, tenancyChanges, payments } = useBooks();
  const today = useToday();
  const todos = useMemo(
    () => listTodos({ contracts, tenancyChanges, payments }, today),
    [contracts, tenancyChanges, payments, today],
  );
  if (todos.length === 0) return null;

  const renderTodo = ({ type, contract, date, amount }) => {
    const { icon, routeName } = LINK_BY_TODO_TYPE[type];
    const params = { houseId: contract.houseId, contractId: contract.id };
    return (
      <ListRow
        key={`${type}/${contract.id}`}
        icon={icon}
        title={t(`todos.${type}.title`)}
        subtitle={`${contract.tenantName} · ${t(`todos.${type}.date`, { day: formatDay(date) })}`}
        onPress={() => navigation.navigate(routeName, params)}
      >
        {amount > 0 && <Pill tone="error" label={formatMoney(amount)} />}
      </ListRow>
    );
  };

  return (
    <>
      <SectionTitle title={t('todos.title')} />
      {todos.map(renderTodo)}
    </>
  );
};

export default TodoList;
