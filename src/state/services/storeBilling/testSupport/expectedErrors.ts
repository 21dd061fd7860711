export const EXPECTED_UNREACHABLE_ERROR = { status: 'error', isStoreUnreachable: true } as const;

export const EXPECTED_STORE_ERROR = { status: 'error', isStoreUnreachable: false } as const;
