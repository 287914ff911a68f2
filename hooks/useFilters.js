import { useState } from 'react';
import { useUserState } from '../store/userStateStore';

function buildFilters([params, setParams]) {
  function setFilters(changes) {
    setParams({ ...params, ...changes });
  }

  return {
    params,
    filterKey: JSON.stringify(params),
    isFiltered: Object.values(params).some((value) => value !== undefined),
    setFilters,
    clearFilters: () => setParams({}),

    getPickerProps: (name) => ({
      value: params[name],
      onChange: (value) => setFilters({ [name]: value }),
    }),

    getToggleProps(name, value) {
      const isSelected = params[name] === value;
      return { isSelected, onPress: () => setFilters({ [name]: isSelected ? undefined : value }) };
    },
  };
}

/** Holds a list's URL params. An undefined value does not filter. */
export function useFilters(initialParams = {}) {
  return buildFilters(useState(initialParams));
}

/** A useFilters whose params are saved in the user state field `name`. */
export function useSavedFilters(name) {
  return buildFilters(useUserState(name));
}
