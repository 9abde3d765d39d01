import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

/** A list's search or filter. Opening the screen with params starts afresh from them. */
export function useListChoice(name, usual) {
  const { params } = useRoute();
  const initial = params?.[name] ?? usual;
  const [choice, choose] = useState(initial);
  const [openedWith, setOpenedWith] = useState(params);
  if (openedWith !== params) {
    setOpenedWith(params);
    choose(initial);
  }
  return [choice, choose];
}
