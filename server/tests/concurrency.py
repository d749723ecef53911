from concurrent.futures import ThreadPoolExecutor


def run_concurrently(*calls):
    """Run each zero-argument call in its own thread, and return the results in order."""
    with ThreadPoolExecutor(len(calls)) as executor:
        return [future.result() for future in [executor.submit(call) for call in calls]]
