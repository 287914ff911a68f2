import { useState } from 'react';

/** Holds a list's URL params. An undefined value does not filter. */
export function useFilters() {
  const [params, setParams] = useState({});

  function setFilter(name, value) {
    setParams({ ...params, [name]: value });
  }

  return {
    params,
    filterKey: JSON.stringify(params),
    isFiltered: Object.values(params).some((value) => value !== undefined),
    clearFilters: () => setParams({}),

    getPickerProps: (name) => ({
      value: params[name],
      onChange: (value) => setFilter(name, value),
    }),

    getToggleProps(name, value) {
      const isSelected = params[name] === value;
      return { isSelected, onPress: () => setFilter(name, isSelected ? undefined : value) };
    },
  };
}
