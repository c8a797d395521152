import { APPLIANCE_CLEANING } from './groups/applianceCleaning';
import { APPLIANCE_INSTALLATION } from './groups/applianceInstallation';
import { APPLIANCE_REPAIR } from './groups/applianceRepair';
import { CONSTRUCTION } from './groups/construction';
import { DRAIN_UNBLOCKING } from './groups/drainUnblocking';
import { ELECTRICAL_REPAIR } from './groups/electricalRepair';
import { GARDENING } from './groups/gardening';
import { HOME_CLEANING } from './groups/homeCleaning';
import { HOME_RENOVATION } from './groups/homeRenovation';
import { LOCKS } from './groups/locks';
import { RENOVATION_SUPPORT } from './groups/renovationSupport';
import { WATER_REPAIR } from './groups/waterRepair';
import type { GroupContent } from './types';

export const CONTENT_BY_GROUP_KEY: Record<string, GroupContent> = {
  home_renovation: HOME_RENOVATION,
  construction: CONSTRUCTION,
  renovation_support: RENOVATION_SUPPORT,
  drain_unblocking: DRAIN_UNBLOCKING,
  water_repair: WATER_REPAIR,
  locks: LOCKS,
  electrical_repair: ELECTRICAL_REPAIR,
  home_cleaning: HOME_CLEANING,
  gardening: GARDENING,
  appliance_repair: APPLIANCE_REPAIR,
  appliance_cleaning: APPLIANCE_CLEANING,
  appliance_installation: APPLIANCE_INSTALLATION,
};
