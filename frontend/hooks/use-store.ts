import { useDispatch, useSelector } from 'react-redux';
import type { Dispatch, RootState } from '@/store/store';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useOffline = () => useAppSelector((state) => state.notices.offline);
