import type { Me } from '@nightlife/contract';
import { createContext, useContext } from 'react';
import { useAppSelector } from './use-store';

export const MeContext = createContext<Me | undefined>(undefined);

/** The signed-in person. Only screens past the entrance may ask. */
export const useMe = () => useContext(MeContext)!;

export const useCities = () => useAppSelector((state) => state.saved.cities);

export const useCity = (cityId: string | null | undefined) => useCities()?.find(({ id }) => id === cityId);
