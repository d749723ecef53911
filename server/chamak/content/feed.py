"""Published content, as its readers see it."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from chamak.content.media import build_media_path
from chamak.content.models import IS_PUBLISHED, Content, ContentType
from chamak.content.schemas import ContentResponse, FeedQuery
from chamak.context import Context
from chamak.core.errors import NotFoundError
from chamak.core.messages import Language, select_translation
from chamak.core.pagination import Page, fetch_page

SELECT_PUBLISHED = select(Content).where(IS_PUBLISHED)
SELECT_LATEST_TIP = (
    SELECT_PUBLISHED.where(Content.type == ContentType.TIP)
    .order_by(Content.published_at.desc(), Content.id.desc())
    .limit(1)
)


def build_search_conditions(search: str) -> list[ColumnElement[bool]]:
    """Require every word of `search`, in either language."""
    return [Content.search_text.icontains(word, autoescape=True) for word in search.split()]


def build_content_response(content: Content, language: Language) -> ContentResponse:
    return ContentResponse(
        id=content.id,
        type=content.type,
        title=select_translation(language, content.title, content.title_hi),
        body=select_translation(language, content.body, content.body_hi),
        media_url=build_media_path(content.video_id) if content.video_id else content.video_url,
        thumb_url=build_media_path(content.thumbnail_id) if content.thumbnail_id else None,
        published_at=content.published_at,
    )


async def list_published_content(context: Context, query: FeedQuery) -> Page[ContentResponse]:
    if query.search:
        await context.disable_generic_plans()
    statement = SELECT_PUBLISHED.where(*build_search_conditions(query.search))
    if query.type:
        statement = statement.where(Content.type.in_(query.type))
    rows, next_cursor = await fetch_page(
        context.db, statement, query, [Content.published_at, Content.id], descending=True
    )
    items = [build_content_response(row.Content, context.language) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_published_content(context: Context, content_id: UUID) -> ContentResponse:
    content = await context.db.scalar(SELECT_PUBLISHED.where(Content.id == content_id))
    if content is None:
        raise NotFoundError("content_not_found")
    return build_content_response(content, context.language)


async def find_latest_tip(context: Context) -> ContentResponse | None:
    tip = await context.db.scalar(SELECT_LATEST_TIP)
    return build_content_response(tip, context.language) if tip else None
