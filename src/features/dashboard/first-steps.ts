import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { FirstStepKind } from '@/core/api';
import type { RouteTarget } from '@/core/features';
import type { ColorName, IconName } from '@/theme';

export const FIRST_STEPS: Record<
  FirstStepKind,
  { icon: IconName; color: ColorName; route: RouteTarget }
> = {
  add_plot: { icon: 'leaf-outline', color: 'primary', route: ['PlotForm'] },
  plan_task: { icon: 'checkbox-outline', color: 'primary', route: ['TaskForm'] },
  add_device: { icon: 'radio-outline', color: 'sensor', route: ['NewDevice'] },
  add_customer: { icon: 'people-outline', color: 'warning', route: ['CustomerForm'] },
  add_vehicle: { icon: 'mdi:truck-outline', color: 'transport', route: ['VehicleForm'] },
  add_driver: { icon: 'mdi:steering', color: 'transport', route: ['DriverForm'] },
  plan_trip: { icon: 'map-outline', color: 'transport', route: ['TripForm'] },
  write_page: { icon: 'globe-outline', color: 'ripening', route: ['NewPage'] },
  invite_member: { icon: 'person-add-outline', color: 'ripening', route: ['InviteMember'] },
};

interface FirstStepsState {
  /** The memberships that have hidden the list on this device. */
  hiddenMembershipIds: string[];
}

export const useFirstStepsStore = create<FirstStepsState>()(
  persist((): FirstStepsState => ({ hiddenMembershipIds: [] }), {
    name: 'firstSteps',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setFirstStepsHidden(membershipId: string, isHidden: boolean): void {
  useFirstStepsStore.setState(({ hiddenMembershipIds }) => ({
    hiddenMembershipIds: isHidden
      ? [...hiddenMembershipIds, membershipId]
      : hiddenMembershipIds.filter((id) => id !== membershipId),
  }));
}
