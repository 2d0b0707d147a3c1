import { fetchAttendance } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import { useQuery } from '@tanstack/react-query';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { RowListSkeleton } from '@ui/shared/components/Skeleton';
import { useServices } from '@ui/shared/context/ServicesContext';
import { PlusToolIntro } from '@ui/shared/membership/PlusToolIntro';
import { usePlusAccess } from '@ui/shared/membership/usePlusAccess';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';

import { AttendanceList } from '../components/AttendanceList';

export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactNode {
  const { match } = route.params;
  const { api } = useServices();
  const { hasPlus } = usePlusAccess();
  const query = useQuery({
    queryKey: queryKeys.attendance(match.id),
    queryFn: () => fetchAttendance(api, match.id),
    enabled: hasPlus,
  });

  if (!hasPlus) {
    return <PlusToolIntro tool="attendance" />;
  }
  return (
    <QueryContent query={query} skeleton={<RowListSkeleton rowCount={match.confirmedCount} />}>
      {({ items }) => <AttendanceList match={match} entries={items} />}
    </QueryContent>
  );
}
