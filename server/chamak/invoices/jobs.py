from chamak.context import open_context
from chamak.invoices.issuing import issue_pending_batch
from chamak.runtime import Runtime


async def issue_pending_invoices(runtime: Runtime) -> None:
    """Issue what saving the business details left: later batches and concurrent completions."""
    while True:
        async with open_context(runtime) as context:
            if await issue_pending_batch(context) == 0:
                return
