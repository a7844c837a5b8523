import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { call } from "@/services/api";
import { showToast } from "@/store/toast.store";
import { withoutBlanks } from "@/utils/withoutBlanks";

/**
 * Reads from the API.
 * @param {string} url
 * @param {object} [params] blank values are left out
 * @param {object} [options] for `useQuery`
 */
export function useApiQuery(url, params = {}, options) {
  return useQuery({
    queryKey: ["api", url, params],
    queryFn: () => call("get", url, { params: withoutBlanks(params) }),
    ...options,
  });
}

/**
 * Reads a list that the API pages by `after` and `next`.
 * @param {string} url
 * @param {object} [params] blank values are left out
 */
export function useApiPages(url, params = {}) {
  return useInfiniteQuery({
    queryKey: ["api", url, params, "pages"],
    queryFn: ({ pageParam }) => call("get", url, { params: withoutBlanks({ ...params, after: pageParam }) }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
  });
}

/**
 * Changes something on the server, then reloads what is on screen. That holds for a failure too,
 * which often means that someone else got there first.
 * @param {(input: any) => Promise<any>} change
 * @param {(reply: any, input: any) => void} [onSuccess]
 */
export function useApiChange(change, onSuccess) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ["api"] }),
  });
}

/**
 * A change made in a dialog, which closes with a confirmation once it is saved.
 * @param {() => Promise<any>} change
 * @param {string} confirmation
 * @param {() => void} onClose
 */
export function useDialogChange(change, confirmation, onClose) {
  return useApiChange(change, () => {
    showToast(confirmation);
    onClose();
  });
}
