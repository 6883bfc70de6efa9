import { createContext } from 'react';
import type { Permission } from '../domain/members/permissions';

/** What the open staff screen needs. */
export const ScreenPermission = createContext<Permission | undefined>(undefined);
