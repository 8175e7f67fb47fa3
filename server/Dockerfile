FROM python:3.11-slim AS build
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY migrations migrations
COPY sightline sightline
RUN poetry install --only-root

FROM python:3.11-slim
RUN useradd --uid 10001 --create-home sightline \
    && install --directory --owner sightline /var/lib/sightline/media
COPY --from=build /app /app
WORKDIR /app
ENV PATH=/app/.venv/bin:$PATH
USER sightline
EXPOSE 8000
HEALTHCHECK CMD ["python", "-c", "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"]
CMD ["uvicorn", "sightline.main:app", "--host", "0.0.0.0", "--port", "8000"]
