import { useMall, useStaffMalls } from './useMall';

/** Where a staff member's new content starts: the chosen mall if they work there, else one where they do. */
export function useWorkMall() {
  const { mall } = useMall();
  const staffMalls = useStaffMalls();
  return staffMalls.find(({ id }) => id === mall.id) ?? staffMalls[0] ?? mall;
}
