import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { ChartCard } from './ChartCard';
import { PeriodSwitch } from './PeriodSwitch';
import { StatusCountsSkeleton } from './Skeletons';
import { StatusCounts } from './StatusCounts';

/** The chart and the counts by status, for today or the month. `queries` holds a stats query for each. */
export function Delivery({ queries }) {
  const [{ chosen, touched }, setView] = useState({ chosen: 'month' });
  const query = queries[chosen];
  return (
    <>
      <ChartCard
        stats={query.data}
        isLoading={query.isLoading}
        touched={touched}
        onTouch={(start) => setView({ chosen, touched: start })}
        action={
          <PeriodSwitch queries={queries} chosen={chosen} onChoose={(next) => setView({ chosen: next })} />
        }
      />
      <QueryView query={query} skeleton={<StatusCountsSkeleton />}>
        {(stats) => <StatusCounts stats={stats} />}
      </QueryView>
    </>
  );
}
