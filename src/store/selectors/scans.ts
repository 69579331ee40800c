import { createSelector } from '@reduxjs/toolkit';

import { findFrequentShape } from '../../utils/frequentShape';
import { selectScans } from '../slices/scansSlice';

export const selectFrequentShape = createSelector([selectScans], findFrequentShape);
